import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { engines } from '../../package.json';

function runCommand(command, commandArguments) {
  return execFileSync(command, commandArguments, { encoding: 'utf8' }).trim();
}

describe.each(['server', 'station'])('the production install of %s', workspace => {
  let packagePaths;

  beforeAll(() => {
    packagePaths = runCommand('npm', ['ls', '-w', workspace, '--omit=dev', '--all', '--parseable'])
      .split('\n')
      .filter(packagePath => packagePath.includes('node_modules'));
  });

  it('includes the loader that its script needs', () => {
    expect(packagePaths.map(packagePath => path.basename(packagePath))).toContain('tsx');
  });

  it('takes at most 130 MB', () => {
    const totalLine = runCommand('du', ['-smc', ...packagePaths])
      .split('\n')
      .at(-1);

    expect(parseInt(totalLine)).toBeLessThanOrEqual(130);
  });
});

it('has no package that refuses the oldest supported Node', () => {
  const version = engines.node.replace('>=', '');
  const selector = `:attr(engines, [node]):not(:semver(${version}, :attr(engines, [node])))`;

  expect(JSON.parse(runCommand('npm', ['query', selector])).map(({ pkgid }) => pkgid)).toEqual([]);
});

it('keeps the documented output directory of the station out of Git', () => {
  expect(runCommand('git', ['check-ignore', 'checkups/report.html'])).toBe('checkups/report.html');
});
