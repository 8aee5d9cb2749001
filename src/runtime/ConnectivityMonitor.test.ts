import {ConnectivityMonitor, PROBE_INTERVAL_MS} from './ConnectivityMonitor';

const sendAnsweredRequest = async () => ({data: {}});
const sendFailedRequest = async () => ({error: {status: 0, code: 'network_error'}});

function createTestContext() {
  const onChange = jest.fn();
  const sendProbe = jest.fn();
  return {monitor: new ConnectivityMonitor({onChange, sendProbe}), onChange, sendProbe};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('is connected when the server answers although the phone reports no connection', async () => {
  const {monitor, onChange} = createTestContext();
  monitor.recordReport(false);

  await monitor.observeRequest(sendAnsweredRequest);

  expect(onChange).toHaveBeenLastCalledWith(true);
});

it('returns to the reported state when a request fails', async () => {
  const {monitor, onChange} = createTestContext();
  monitor.recordReport(false);
  await monitor.observeRequest(sendAnsweredRequest);

  await monitor.observeRequest(sendFailedRequest);

  expect(onChange).toHaveBeenLastCalledWith(false);
});

it('ignores the answer to a request that started before the report', async () => {
  const {monitor, onChange} = createTestContext();
  const request = monitor.observeRequest(sendAnsweredRequest);

  monitor.recordReport(false);
  await request;

  expect(onChange).toHaveBeenLastCalledWith(false);
});

it.each([
  [false, 2],
  [true, 0],
])('when isConnected is %s, sends %i probes in two intervals', (isConnected, expectedCount) => {
  const {monitor, sendProbe} = createTestContext();
  monitor.recordReport(isConnected);

  jest.advanceTimersByTime(2 * PROBE_INTERVAL_MS);

  expect(sendProbe).toHaveBeenCalledTimes(expectedCount);
});
