import { runSaga } from 'redux-saga';
import { call, delay } from 'typed-redux-saga';

import { superviseSagas } from '../superviseSagas';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockImplementation();
});

function throwError() {
  throw new Error('Saga failure');
}

it('keeps a saga running when its sibling throws', async () => {
  const onFinish = jest.fn();
  function* failAtOnce() {
    yield* call(throwError);
  }
  function* finishAfterDelay() {
    yield* delay(1_000);
    onFinish();
  }

  runSaga({}, superviseSagas, [finishAfterDelay, failAtOnce], {});
  await jest.advanceTimersByTimeAsync(1_000);

  expect(onFinish).toHaveBeenCalledTimes(1);
});

it('restarts a failed saga after 5 s', async () => {
  const runStep = jest.fn(throwError);
  function* failAtOnce() {
    yield* call(runStep);
  }

  runSaga({}, superviseSagas, [failAtOnce], {});
  await jest.advanceTimersByTimeAsync(5_000);

  expect(runStep).toHaveBeenCalledTimes(2);
});
