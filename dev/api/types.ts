import type { components } from '../../src/api/schema';

type Schemas = components['schemas'];

export type Alert = Schemas['Alert'];
export type Analysis = Schemas['Analysis'];
export type ClientFrame = Schemas['ClientFrame'];
export type EventName = Schemas['EventName'];
export type Evidence = Schemas['Evidence'];
export type Marketplace = Schemas['Marketplace'];
export type Notification = Schemas['Notification'];
export type PricePoint = Schemas['PricePoint'];
export type PriceSummary = Schemas['PriceSummary'];
export type Problem = Schemas['Problem'];
export type Product = Schemas['Product'];
export type RedFlag = Schemas['RedFlag'];
export type Review = Schemas['Review'];
export type ReviewPage = Schemas['ReviewPage'];
export type ReviewSort = Schemas['ReviewSort'];
export type ServerFrame = Schemas['ServerFrame'];

export type Flag = Review['flags'][number];

/** A ready analysis. */
export type Report = Analysis & {
  product: Product;
  evidence: Evidence;
  priceSummary: PriceSummary;
};
