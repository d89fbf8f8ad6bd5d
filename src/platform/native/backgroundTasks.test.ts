import {AppRegistry, DeviceEventEmitter} from 'react-native';
import NativeFetch from 'react-native-background-fetch/src/NativeBackgroundFetch';
import {nativeBackgroundTasks, registerHeadlessTask} from './backgroundTasks';

jest.mock('react-native-background-fetch/src/NativeBackgroundFetch', () => ({
  configure: jest.fn(),
  status: jest.fn(),
  stop: jest.fn(),
  finish: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
}));

const STATUS_DENIED = 1;
const STATUS_AVAILABLE = 2;
const taskId = 'react-native-background-fetch';

function runHeadless(task, hasTimedOut = false) {
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerHeadlessTask(task);
  const [, getTask] = register.mock.lastCall;
  return getTask()({taskId, timeout: hasTimedOut});
}

beforeEach(() => {
  jest.clearAllMocks();
  NativeFetch.status.mockResolvedValue(STATUS_AVAILABLE);
});

it('schedules a task that outlives the app and a reboot', async () => {
  await nativeBackgroundTasks.scheduleTask(jest.fn());

  expect(NativeFetch.configure).toHaveBeenCalledWith(
    expect.objectContaining({stopOnTerminate: false, startOnBoot: true, enableHeadless: true}),
  );
});

it('schedules nothing while background activity is turned off', async () => {
  NativeFetch.status.mockResolvedValue(STATUS_DENIED);

  await nativeBackgroundTasks.scheduleTask(jest.fn());

  expect(NativeFetch.configure).not.toHaveBeenCalled();
});

it('finishes a fetch event only after its task', async () => {
  let completeTask;
  await nativeBackgroundTasks.scheduleTask(() => new Promise(resolve => (completeTask = resolve)));

  DeviceEventEmitter.emit('fetch', {taskId, timeout: false});
  await new Promise(setImmediate);
  expect(NativeFetch.finish).not.toHaveBeenCalled();
  completeTask();
  await new Promise(setImmediate);

  expect(NativeFetch.finish).toHaveBeenCalledWith(taskId);
});

it('finishes a fetch event at its timeout', async () => {
  await nativeBackgroundTasks.scheduleTask(jest.fn());

  DeviceEventEmitter.emit('fetch', {taskId, timeout: true});

  expect(NativeFetch.finish).toHaveBeenCalledWith(taskId);
});

it('cancels the task', async () => {
  await nativeBackgroundTasks.cancelTask();

  expect(NativeFetch.stop).toHaveBeenCalledTimes(1);
});

it('finishes a headless task that fails', async () => {
  await expect(runHeadless(() => Promise.reject(new Error('failed')))).rejects.toThrow('failed');

  expect(NativeFetch.finish).toHaveBeenCalledWith(taskId);
});

it('finishes a headless timeout without running the task', async () => {
  const task = jest.fn();

  await runHeadless(task, true);

  expect(task).not.toHaveBeenCalled();
  expect(NativeFetch.finish).toHaveBeenCalledWith(taskId);
});

it('does not reschedule from within the headless task', async () => {
  await runHeadless(() => nativeBackgroundTasks.scheduleTask(jest.fn()));

  expect(NativeFetch.configure).not.toHaveBeenCalled();
});
