export { FinishRecordingScreen } from './finish';
export { RecordButton, RecordScreen } from './record-screen';
export { discardRecording, loadRecording } from './recorder';
