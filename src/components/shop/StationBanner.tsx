export { TransferPanel as StationBanner } from './TransferPanel';
