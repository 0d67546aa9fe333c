export { AnalysisView } from './analysis-view';
