export { APP_CODE, CodeField } from './code-field';
export { CodeForm, isCodeRequired, useCodeStep } from './code-step';
