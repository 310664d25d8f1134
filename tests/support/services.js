/** Drives the services without React. Call `jest.useFakeTimers()` in the test file. */
import { createAppServices } from '../../src/services/appServices';
import { PASSWORD } from './fakeServer';

export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** Starts the services as a launch does. `stop` ends them. */
export const launchServices = async (device) => {
  const services = createAppServices(device);
  const stop = services.start();
  await services.restore();
  await flushPromises();
  return { ...services, stop, getWorkspace: () => services.session.store.getState().workspace };
};

/** Returns the user's workspace, once its first refresh is over. */
export const signInTo = async (services, { role, login }) => {
  await services.session.signIn({ role, login, password: PASSWORD });
  await flushPromises();
  return services.getWorkspace();
};
