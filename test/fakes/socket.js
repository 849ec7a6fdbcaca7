import { EventEmitter } from 'node:events';

let currentSocket;

export function createFakeSocket() {
  currentSocket = Object.assign(new EventEmitter(), {
    active: false,
    connect: jest.fn(),
    disconnect: jest.fn(),
  });
  return currentSocket;
}

/** Returns the app's socket, on which a test emits the server's events. */
export const getFakeSocket = () => currentSocket;
