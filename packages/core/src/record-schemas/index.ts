export { checkChange } from './change';
export { isStorableText } from './storable';
