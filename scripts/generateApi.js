// Writes the OpenAPI document and the app's API types. With --check, fails if either file is stale.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');

const { PROJECT_ROOT, exitWithError, getVenvProgramPath } = require('../dev/environment');

const generateFileContents = async () => {
  const { default: generateTypes, astToString, COMMENT_HEADER } = await import('openapi-typescript');
  const document = execFileSync(getVenvProgramPath('python'), [path.join(__dirname, 'print_openapi.py')], {
    encoding: 'utf8',
  });
  // A request field that has a default stays optional.
  const types = await generateTypes(JSON.parse(document), { defaultNonNullable: false });
  return {
    'server/openapi.json': document,
    'src/api/schema.d.ts': COMMENT_HEADER + astToString(types),
  };
};

const generateApi = async () => {
  const { check: isCheck } = parseArgs({ options: { check: { type: 'boolean' } } }).values;
  for (const [relativePath, content] of Object.entries(await generateFileContents())) {
    const filePath = path.join(PROJECT_ROOT, relativePath);
    if (!isCheck) {
      fs.mkdirSync(path.dirname(filePath), { recursive: true });
      fs.writeFileSync(filePath, content);
    } else if (!fs.existsSync(filePath) || fs.readFileSync(filePath, 'utf8') !== content) {
      exitWithError(`${relativePath} is stale; run: npm run generate:api`);
    }
  }
};

generateApi();
