import { listen, phone } from '../__tests__/support/phone';

export const getNetworkStateAsync = async () => ({ isConnected: phone.online });
export const addNetworkStateListener = (listener) => listen('network', listener);
