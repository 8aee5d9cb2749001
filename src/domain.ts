export * from '../server/src/domain/decimal.ts';
export * from '../server/src/domain/limits.ts';
export * from '../server/src/domain/lineKinds.ts';
export * from '../server/src/domain/units.ts';
export * from '../server/src/domain/calendar.ts';
export * from '../server/src/domain/text.ts';
