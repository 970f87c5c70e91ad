import { combineReducers } from '@reduxjs/toolkit';

import { isMeasureDue } from '../domain/due-tasks';
import { getDeliveryStatus } from '../domain/readings';
import { buildErrorMarkItem, buildReadingItem } from '../sync/reading-items';
import { flagSeen, monitoringReducer, selectMeasures, selectUnseenFlagIds } from './monitoring-slice';
import { queueChanged, queueItemSent, queueReducer } from './queue-slice';

const MONDAY = '2027-03-08T08:00:00.000Z';
const THURSDAY = '2027-03-11T08:00:00.000Z';
const ASSIGNMENT = { active: true, frequency: 'daily', highAlert: 160, id: 'bp', label: 'Blood pressure', type: 'bp' };
const FAILURE = { canRetry: false, message: 'Refused' };

const reducer = combineReducers({ cache: combineReducers({ monitoring: monitoringReducer }), queue: queueReducer });

function buildRecord(fields) {
  const values = { takenAt: THURSDAY, value1: 128, value2: 78 };

  return { assignmentId: 'bp', flag: 'none', id: 'first', reviewedAt: null, ...values, ...fields };
}

function buildItem(fields) {
  const { flag, reviewedAt, ...reading } = buildRecord(fields);

  return buildReadingItem(reading, ASSIGNMENT);
}

function buildResponse(endpointName, items) {
  const meta = { arg: { endpointName }, requestId: 'request', requestStatus: 'fulfilled' };

  return { meta, payload: { items }, type: 'api/executeQuery/fulfilled' };
}

const receiveAssignments = (recentReadings = []) =>
  buildResponse('listMeasureAssignments', [{ ...ASSIGNMENT, recentReadings }]);
const receiveReadings = (readings) => buildResponse('listReadingsToCache', readings);
const reduceActions = (...actions) => [receiveAssignments(), ...actions].reduce(reducer, undefined);
const getMeasure = (...actions) => selectMeasures(reduceActions(...actions))[0];

test('a queued reading is waiting, is flagged from the cached thresholds and completes the task', () => {
  const measure = getMeasure(queueChanged([buildItem({ value1: 172 })]));

  expect(measure.lastReading.flag).toBe('high');
  expect(getDeliveryStatus(measure.lastReading)).toBe('waiting');
  expect(isMeasureDue(measure, Date.parse(THURSDAY))).toBe(false);
});

test('a reading appears exactly once in every state while it is sent and refetched', () => {
  const [item, record] = [buildItem(), buildRecord()];
  const actions = [
    queueChanged([item]),
    receiveReadings([]),
    receiveReadings([record]),
    queueItemSent({ item, record }),
    queueChanged([]),
    receiveAssignments([record]),
  ];

  expect(actions.map((_, index) => getMeasure(...actions.slice(0, index + 1)).readings.length)).toEqual([
    1, 1, 1, 1, 1, 1,
  ]);
});

test.each([
  [150, 'high'],
  [172, 'none'],
])('the server’s flag replaces the provisional one of systolic %i', (value1, flag) => {
  const item = buildItem({ value1 });
  const measure = getMeasure(queueChanged([item]), queueItemSent({ item, record: buildRecord({ flag, value1 }) }));

  expect(measure.lastReading.flag).toBe(flag);
});

test('a flag that only the server raised is unseen until its reading is opened', () => {
  const sentAction = queueItemSent({ item: buildItem(), record: buildRecord({ flag: 'high' }) });

  expect(selectUnseenFlagIds(reduceActions(sentAction))).toEqual(['first']);
  expect(selectUnseenFlagIds(reduceActions(sentAction, flagSeen('first')))).toEqual([]);
});

test('a flag that was shown on saving is not unseen', () => {
  const sentAction = queueItemSent({ item: buildItem({ value1: 172 }), record: buildRecord({ flag: 'high' }) });

  expect(selectUnseenFlagIds(reduceActions(sentAction))).toEqual([]);
});

test('only the flagged one of 172/95 and 118/76 is flagged', () => {
  const items = [buildItem({ takenAt: MONDAY, value1: 172 }), buildItem({ id: 'second', value1: 118 })];

  expect(getMeasure(queueChanged(items)).readings.map(({ flag }) => flag)).toEqual(['none', 'high']);
});

test('Monday’s reading sent after Thursday’s does not become the last value', () => {
  const fields = { id: 'second', takenAt: MONDAY, value1: 185 };
  const sentAction = queueItemSent({ item: buildItem(fields), record: buildRecord(fields) });

  expect(getMeasure(receiveReadings([buildRecord()]), sentAction).lastReading.value1).toBe(128);
});

test('a refused reading is listed as not sent and leaves the task due', () => {
  const measure = getMeasure(queueChanged([{ ...buildItem(), failure: FAILURE }]));

  expect(measure.readings.map(getDeliveryStatus)).toEqual(['notSent']);
  expect(isMeasureDue(measure, Date.parse(THURSDAY))).toBe(true);
});

test('a review in either response makes the reading seen', () => {
  const reviewedRecord = buildRecord({ reviewedAt: THURSDAY });
  const measures = [
    getMeasure(receiveReadings([reviewedRecord]), receiveAssignments([buildRecord()])),
    getMeasure(receiveReadings([buildRecord()]), receiveAssignments([reviewedRecord])),
  ];

  expect(measures.map(({ lastReading }) => getDeliveryStatus(lastReading))).toEqual(['seen', 'seen']);
});

describe('a mark of entered in error', () => {
  const markItem = { ...buildErrorMarkItem(buildRecord(), ASSIGNMENT, 'Typing mistake'), createdAt: THURSDAY };

  test('applies while it is queued, and the reading stays in the history', () => {
    const measure = getMeasure(receiveReadings([buildRecord()]), queueChanged([markItem]));

    expect(measure.readings).toMatchObject([{ enteredInErrorReason: 'Typing mistake', isErrorMarkPending: true }]);
    expect(measure.validReadings).toEqual([]);
  });

  test('does not apply once it is refused', () => {
    const measure = getMeasure(receiveReadings([buildRecord()]), queueChanged([{ ...markItem, failure: FAILURE }]));

    expect(measure.validReadings).toHaveLength(1);
  });
});

test('the last value survives when it is older than the cached days', () => {
  expect(getMeasure(receiveAssignments([buildRecord()]), receiveReadings([])).lastReading.value1).toBe(128);
});

test('a response replaces the cached readings, which bounds the cache', () => {
  expect(getMeasure(receiveReadings([buildRecord()]), receiveReadings([])).readings).toEqual([]);
});

test('an unchanged response keeps the state, so nothing is written to storage', () => {
  const state = reduceActions(receiveReadings([buildRecord()]));

  expect(reducer(state, receiveReadings([buildRecord()]))).toBe(state);
});
