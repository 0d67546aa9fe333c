export { RosterImportScreen } from './import-screen';
