export { ImportScreen } from './import-screen';
export { ImportResultsScreen } from './results-screen';
