/** product: goods. charge: delivery, deposit or surcharge. credit: return, empties or rebate. */
export const LINE_KINDS = ['product', 'charge', 'credit'] as const;
export type LineKind = (typeof LINE_KINDS)[number];
