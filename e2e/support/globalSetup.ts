import { buildWebApp } from './webBuild.ts';

export default (): Promise<void> => buildWebApp();
