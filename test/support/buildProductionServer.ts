import { startScript } from './npmScript';

/** Writes the production build to `server/dist`. */
export default async function buildProductionServer() {
  const { exitCode, output } = await startScript('build').result;
  if (exitCode !== 0) throw new Error(`npm run build exited with ${exitCode}:\n${output}`);
}
