import { StatementCache } from '@/storage/statement-cache';

function createCache() {
  const statements = [];
  const prepareAsync = async () => {
    const statement = {
      isFinalized: false,
      executeForRawResultAsync: async ([value]) => {
        if (value === 'invalid') throw new Error('datatype mismatch');
        statement.boundValue = value;
        return { getAllAsync: async () => [[statement.boundValue]] };
      },
      finalizeAsync: async () => void (statement.isFinalized = true),
    };
    statements.push(statement);
    return statement;
  };
  return { cache: new StatementCache({ prepareAsync }), statements };
}

test('prepares a repeated SELECT once', async () => {
  const { cache, statements } = createCache();
  await cache.queryRows('select ?', [1]);
  expect(await cache.queryRows('select ?', [2])).toEqual([[2]]);
  expect(statements).toHaveLength(1);
});

test('gives concurrent runs of one SELECT their own rows', async () => {
  const { cache } = createCache();
  await cache.queryRows('select ?', [0]);
  const results = await Promise.all([1, 2].map((value) => cache.queryRows('select ?', [value])));
  expect(results).toEqual([[[1]], [[2]]]);
});

test('finalizes a write', async () => {
  const { cache, statements } = createCache();
  await cache.queryRows('insert into notes values (?)', ['text']);
  expect(statements[0].isFinalized).toBe(true);
});

test('finalizes a SELECT that failed', async () => {
  const { cache, statements } = createCache();
  await expect(cache.queryRows('select ?', ['invalid'])).rejects.toThrow('datatype mismatch');
  expect(statements[0].isFinalized).toBe(true);
});

test('keeps at most 64 statements', async () => {
  const { cache, statements } = createCache();
  for (let index = 0; index < 100; index++) await cache.queryRows(`select ${index}`, []);
  expect(statements.filter(({ isFinalized }) => !isFinalized)).toHaveLength(64);
});
