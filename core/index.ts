export * from './model/areas/audio';
export * from './model/areas/camera';
export * from './model/areas/connectivity';
export * from './model/areas/depth';
export * from './model/areas/hardware';
export * from './model/areas/screen';
export * from './model/areas/sensors';
export * from './model/catalog';
export * from './model/findings';
export * from './model/grade';
export * from './model/measurements';
export * from './model/payload';
export * from './model/reasons';
export * from './model/resultKind';
export * from './model/session';
export * from './model/sessionScope';
export * from './model/sessionSummary';
export * from './model/storageCapacity';
export * from './model/transfer';
export * from './report/deviceDiagram';
export * from './report/html';
export * from './report/renderReport';
export * from './report/reportStyles';
export * from './report/resultStatus';
export * from './shop/listChanges';
export * from './shop/pairingCode';
export * from './shop/parseEnvironment';
export * from './shop/shopProtocol';
export * from './station/frames';
export * from './station/stationProtocol';
export * from './text/describeFindings';
export * from './text/describeHeadline';
export * from './text/describeResult';
export * from './text/describeSession';
export * from './text/resultTexts';
export {
  addResultFormatters,
  createResultTranslator,
  translateOptional,
  type ResultTranslator,
} from './text/translate';
