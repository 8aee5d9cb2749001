import {createFixture} from '../../../jest/fixtures';
import type {PriceAlert} from '../../services/generatedApi';
import {sortByCost} from './sortByCost';

function createAlert(monthlyCost: string, currency: string) {
  return createFixture<PriceAlert>('PriceAlert', {monthlyCost, currency});
}

it("puts the costliest first, and the business's currency before the others", () => {
  const alerts = [createAlert('900', 'USD'), createAlert('9', 'GBP'), createAlert('54', 'GBP')];

  expect(sortByCost(alerts, 'GBP').map(alert => alert.monthlyCost)).toEqual(['54', '9', '900']);
});
