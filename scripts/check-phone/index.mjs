// Checks the phone builds as far as is possible with no iOS or Android SDK.
// Usage: npm run check:phone [-- step ...]
import { checkAndroidProject } from './androidProject.mjs';
import { checkAutolinking } from './autolinking.mjs';
import { checkBundle } from './bundle.mjs';
import { checkCodegen } from './codegen.mjs';
import { checkIosProject } from './iosProject.mjs';
import { checkModules } from './modules.mjs';
import { checkPermissions } from './permissions.mjs';
import { checkSyntax } from './syntax.mjs';

/** Each step is a generator of problem descriptions. */
const STEPS = {
  syntax: checkSyntax,
  modules: checkModules,
  permissions: checkPermissions,
  'ios-project': checkIosProject,
  'android-project': checkAndroidProject,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  'ios-bundle': () => checkBundle('ios'),
  'android-bundle': () => checkBundle('android'),
};

const allNames = Object.keys(STEPS);
const requestedNames = process.argv.slice(2);
const unknownName = requestedNames.find(name => !allNames.includes(name));
if (unknownName !== undefined) {
  console.error(`Unknown step "${unknownName}". Steps: ${allNames.join(', ')}`);
  process.exit(2);
}

for (const name of requestedNames.length > 0 ? requestedNames : allNames) {
  const problems = [...STEPS[name]()];
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
  for (const problem of problems) {
    console.log(`  ${problem}`);
    process.exitCode = 1;
  }
}
