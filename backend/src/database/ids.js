// Ids grow with time, so they stand for the order of creation and break ties.
export { v7 as newId } from 'uuid';
