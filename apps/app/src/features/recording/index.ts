export { FinishRecordingScreen } from './finish';
export { RecordButton, RecordScreen } from './record-screen';
export { attendToRecording, discardRecording } from './recorder';
