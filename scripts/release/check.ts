// Fails when a release would ship a stand-in or ask for more than it uses.
import { bundleFaults } from './bundles';
import { permissionFaults } from './permissions';

async function checkRelease(): Promise<void> {
  const faults = [...(await permissionFaults()), ...bundleFaults()];
  if (faults.length === 0) {
    console.log(
      'The release holds only the app and asks only for what it uses.'
    );
    return;
  }
  console.error(faults.join('\n'));
  process.exitCode = 1;
}

void checkRelease();
