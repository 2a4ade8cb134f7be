// Loaded apart from all else, since only these need the network and validation libraries.
export { backUpIfDue } from './back-up';
export { backupContext } from './backup-context';
export { BackupSettings } from './components/BackupSettings';
export { EraseData } from './components/EraseData';
