import {
  buildApplication,
  buildCellGeneProduct,
  buildCompilationRow,
  buildProduct,
  buildPurpleBookRow,
} from '../../support/us-builders';
import { buildRecords } from '../../support/us-sources';

const LATER_APPLICATION = { applicationNumber: 'NDA900005', approvalDate: '2025-08-19' };
const DISCONTINUED_PRODUCTS = [buildProduct('VELTRANA', 'VELTRANIB', true)];

function buildFromNames(...names: string[]) {
  return buildRecords({
    applications: [buildApplication({ products: names.map((name) => buildProduct(name)) })],
  });
}

describe('one record a brand', () => {
  test('joins the applications of a brand under its first approval', () => {
    expect(
      buildRecords({ applications: [buildApplication(LATER_APPLICATION), buildApplication()] }),
    ).toMatchObject([
      {
        key: 'us-900001',
        aliasKeys: ['us-900005'],
        name: 'Veltrana',
        applicationNumbers: ['NDA900001', 'NDA900005'],
        approvalDate: '2024-03-14',
      },
    ]);
  });

  test('leaves out ANDAs', () => {
    expect(
      buildRecords({ applications: [buildApplication({ applicationNumber: 'ANDA900001' })] }),
    ).toEqual([]);
  });

  test.each(['VELTRANIB', 'STERILE VELTRANIB, USP'])(
    'keeps the unbranded "%s" of two companies apart',
    (name) => {
      const products = [buildProduct(name)];
      const applications = [
        buildApplication({ products }),
        buildApplication({ ...LATER_APPLICATION, products, company: 'ARBEX' }),
      ];
      expect(buildRecords({ applications })).toMatchObject([
        { company: 'Norvane' },
        { company: 'Arbex' },
      ]);
    },
  );

  test('keeps apart two medicines that had the same brand', () => {
    const reuse = buildApplication({
      ...LATER_APPLICATION,
      products: [buildProduct('VELTRANA', 'TEMBRASTAT')],
    });
    expect(buildRecords({ applications: [buildApplication(), reuse] })).toHaveLength(2);
  });

  test.each(['FOSVELTRANIB', ''])(
    'joins an application of the brand with the ingredient "%s"',
    (ingredient) => {
      const variant = buildApplication({
        ...LATER_APPLICATION,
        products: [buildProduct('VELTRANA', ingredient)],
      });
      expect(buildRecords({ applications: [buildApplication(), variant] })).toHaveLength(1);
    },
  );

  test.each([
    [['VELTRANA (AUTOINJECTOR)', 'VELTRANA KWIKPEN'], 'Veltrana'],
    [['VELTRANA-200', 'VELTRANA-350'], 'Veltrana'],
    [['VELTRANA-M 200', 'VELTRANA-350'], 'Veltrana'],
    [['VELTRANA XR', 'VELTRANA'], 'Veltrana XR'],
    [['VELTRANA', 'VELTRANA HD'], 'Veltrana'],
    [['VELTRANIB', 'VELTRANA'], 'Veltrana'],
    [['VELTRANA 13'], 'Veltrana 13'],
    [['VELTRANA/TEMBRIO'], 'Veltrana / Tembrio'],
  ])('takes the products %j for the one brand "%s"', (names, name) => {
    expect(buildFromNames(...names)).toMatchObject([{ name }]);
  });
});

describe('a second brand on one application', () => {
  const rows = {
    applications: [
      buildApplication({
        products: [buildProduct(), buildProduct('TEMBRIO')],
        efficacySupplementDates: ['2024-09-10', '2026-02-17'],
      }),
    ],
    compilation: [buildCompilationRow()],
    purpleBook: [
      buildPurpleBookRow({
        applicationNumber: 'BLA900001',
        name: 'Tembrio',
        approvalDate: '2025-08-20',
        isOriginal: false,
      }),
    ],
  };

  test("has the Purple Book's date", () => {
    expect(buildRecords(rows).map((record) => record.approvalDate)).toEqual([
      '2024-03-14',
      '2025-08-20',
    ]);
  });

  test('has no date without the Purple Book', () => {
    expect(buildFromNames('VELTRANA', 'TEMBRIO')[1]).toMatchObject({
      name: 'Tembrio',
      approvalDate: null,
    });
  });

  test('may begin with the letters of the first', () => {
    expect(buildFromNames('VELTRANA-76', 'VELT-60')).toMatchObject([
      { name: 'Veltrana-76' },
      { name: 'Velt-60' },
    ]);
  });

  test('is not novel', () => {
    expect(buildRecords(rows).map((record) => record.isNovel)).toEqual([true, false]);
  });

  test('lists only later supplements, marked as shared', () => {
    expect(buildRecords(rows)[1]?.events).toMatchObject([
      { kind: 'approved' },
      {
        date: '2026-02-17',
        applicationNumber: 'NDA900001',
        detail: 'The application is shared with Veltrana',
      },
    ]);
  });

  test('is the brand that the compilation does not name, whatever the product order', () => {
    const applications = [
      buildApplication({ products: [buildProduct('TEMBRIO'), buildProduct()] }),
    ];
    expect(buildRecords({ ...rows, applications })[0]).toMatchObject({
      name: 'Veltrana',
      approvalDate: '2024-03-14',
    });
  });
});

describe('the approval date', () => {
  test('is unknown when an older application of the brand is undated', () => {
    const applications = [
      buildApplication({ approvalDate: null }),
      buildApplication(LATER_APPLICATION),
    ];
    expect(buildRecords({ applications })).toMatchObject([{ approvalDate: null }]);
  });

  test('ignores a newer undated application', () => {
    const applications = [
      buildApplication(),
      buildApplication({ ...LATER_APPLICATION, approvalDate: null }),
    ];
    expect(buildRecords({ applications })).toMatchObject([{ approvalDate: '2024-03-14' }]);
  });

  test.each([
    ['BLA021999', '2020-03-23', null],
    ['BLA761999', '2020-03-23', '2020-03-23'],
    ['NDA009999', '1900-01-01', null],
  ])('of %s, listed as %s, is %s', (applicationNumber, approvalDate, expected) => {
    const applications = [buildApplication({ applicationNumber, approvalDate })];
    expect(buildRecords({ applications })).toMatchObject([{ approvalDate: expected }]);
  });

  test.each([
    ['BLA109999', 'For a licence this old, the date may be that of a reissue'],
    ['BLA900002', null],
  ])('of %s in the Purple Book has the detail "%s"', (applicationNumber, detail) => {
    const [record] = buildRecords({ purpleBook: [buildPurpleBookRow({ applicationNumber })] });
    expect(record?.events).toMatchObject([{ detail }]);
  });

  test('is unknown when the Purple Book holds only supplements', () => {
    expect(buildRecords({ purpleBook: [buildPurpleBookRow({ isOriginal: false })] })).toMatchObject(
      [{ approvalDate: null }],
    );
  });

  test("comes from Drugs@FDA, and the history gives the compilation's different date", () => {
    const [record] = buildRecords({
      applications: [buildApplication()],
      compilation: [buildCompilationRow({ approvalDate: '2024-03-28' })],
    });
    expect(record?.events).toMatchObject([
      { date: '2024-03-14', detail: expect.stringContaining('gives 28 Mar 2024') },
    ]);
  });
});

describe('the status', () => {
  test('is discontinued when every product is', () => {
    expect(
      buildRecords({ applications: [buildApplication({ products: DISCONTINUED_PRODUCTS })] }),
    ).toMatchObject([{ status: 'discontinued' }]);
  });

  test('and the company follow the application that is still marketed', () => {
    const applications = [
      buildApplication({ products: DISCONTINUED_PRODUCTS }),
      buildApplication({ ...LATER_APPLICATION, company: 'ARBEX' }),
    ];
    expect(buildRecords({ applications })).toMatchObject([
      { status: 'approved', company: 'Arbex' },
    ]);
  });

  test.each([
    ['revoked', 'revoked'],
    ['discontinued', 'approved'],
  ] as const)(
    'of a product marketed in Drugs@FDA and %s in the Purple Book is %s',
    (status, expected) => {
      const purpleBook = [
        buildPurpleBookRow({ applicationNumber: 'BLA900001', name: 'Veltrana', status }),
      ];
      expect(buildRecords({ applications: [buildApplication()], purpleBook })).toMatchObject([
        { status: expected },
      ]);
    },
  );
});

describe('the compilation', () => {
  test('supplies an approval that Drugs@FDA lacks, without a marketing status', () => {
    expect(buildRecords({ compilation: [buildCompilationRow()] })).toMatchObject([
      { status: 'approved', approvalDate: '2024-03-14', isNovel: true, hasMarketingStatus: false },
    ]);
  });

  test('matches an NDA that became a BLA', () => {
    const applications = [buildApplication({ applicationNumber: 'BLA900001' })];
    expect(buildRecords({ applications, compilation: [buildCompilationRow()] })).toMatchObject([
      { applicationNumbers: ['BLA900001'], isNovel: true },
    ]);
  });

  test('gives the former name of a renamed brand', () => {
    expect(
      buildRecords({
        applications: [buildApplication()],
        compilation: [buildCompilationRow({ name: 'Tembrio' })],
      }),
    ).toMatchObject([
      {
        name: 'Veltrana',
        otherNames: ['Tembrio'],
        events: [{ detail: 'Approved under the name Tembrio' }],
      },
    ]);
  });
});

describe('cell and gene therapies', () => {
  test("a product on FDA's list is dated by the Purple Book", () => {
    const purpleBook = [buildPurpleBookRow({ name: 'Dermavex', ingredient: 'Allogeneic Graft' })];
    expect(buildRecords({ purpleBook, cellGene: [buildCellGeneProduct()] })).toMatchObject([
      { isCellGeneTherapy: true, approvalDate: '2015-06-17' },
    ]);
  });

  test('a listed product that the Purple Book lacks is approved on an unknown date', () => {
    expect(buildRecords({ cellGene: [buildCellGeneProduct()] })).toMatchObject([
      { name: 'Dermavex', status: 'approved', statusDate: null },
    ]);
  });

  test('an unlisted licence is recognised by its proper name', () => {
    expect(
      buildRecords({ purpleBook: [buildPurpleBookRow({ ingredient: 'aldastemcel-abcd' })] }),
    ).toMatchObject([{ isCellGeneTherapy: true }]);
  });
});
