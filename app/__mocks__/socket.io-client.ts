// Jest applies this file to every test, so that none opens a connection.
export { createFakeSocket as io } from '../testing/fakeSocket';
