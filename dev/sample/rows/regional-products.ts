import { SAMPLE_MEDICINES } from '../medicines';
import type { SampleEuProduct, SampleMedicine, SampleUsProduct } from '../sample-medicine';
import { getApplicationNumber } from './identifiers';

// A product is a medicine with one region's fields in place of the shared ones.
export type EuProduct = SampleMedicine & SampleEuProduct;
export type UsProduct = SampleMedicine & SampleUsProduct;

export const EU_PRODUCTS: EuProduct[] = SAMPLE_MEDICINES.flatMap((medicine) =>
  medicine.eu ? { ...medicine, ...medicine.eu } : [],
);

export const US_PRODUCTS: UsProduct[] = SAMPLE_MEDICINES.flatMap((medicine) =>
  medicine.us ? { ...medicine, ...medicine.us } : [],
);

/** The US products that FDA's datasets have, which leaves out those only announced. */
export const US_APPLICATIONS = US_PRODUCTS.flatMap((product) =>
  product.applicationType
    ? {
        ...product,
        applicationNumber: getApplicationNumber(product.applicationType, product.serialNumber),
      }
    : [],
);
