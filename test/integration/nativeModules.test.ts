import fs from 'node:fs';
import path from 'node:path';

const MODULES_DIRECTORY = path.join(__dirname, '../../modules');

function findMatches(source, pattern) {
  return [...source.matchAll(pattern)].map(match => match[1]).sort();
}

function readSources(moduleName, extension) {
  const directory = path.join(MODULES_DIRECTORY, moduleName);
  const fileNames = fs
    .readdirSync(directory, { recursive: true })
    .filter(name => name.endsWith(extension));
  return fileNames.map(name => fs.readFileSync(path.join(directory, name), 'utf8')).join('\n');
}

function readTypeScriptApi(source, extension = '.swift') {
  const [, typeName] = /requireNativeModule<(\w+)>/.exec(source);
  const [declaration] = new RegExp(`(class|interface) ${typeName}\\b[^]*?\\n}\\n`).exec(source);
  const members =
    extension === '.kt' ? declaration.replace(/iOS only\. \*\/\n.*/g, '') : declaration;
  return {
    name: findMatches(source, /requireNativeModule<\w+>\('(\w+)'/g),
    functions: findMatches(members, /^ {2}(?!on[A-Z])(\w+)(?:: )?\(/gm),
    events: findMatches(source, /^ {2}(on[A-Z]\w+): \(/gm),
  };
}

function readNativeApi(source) {
  return {
    name: findMatches(source, /\bName\("(\w+)"/g),
    functions: findMatches(source, /Function(?:<[^(]+>)?\(\s*"(\w+)"/g),
    events: [...new Set(findMatches(source, /"(on[A-Z]\w+)"/g))],
  };
}

describe.each(fs.readdirSync(MODULES_DIRECTORY))('%s', moduleName => {
  const declarations = readSources(moduleName, 'index.ts');

  it.each(['.swift', '.kt'])('has the same module, function and event names in %s', extension => {
    const expectedApi = readTypeScriptApi(declarations, extension);

    expect(expectedApi.functions).not.toEqual([]);
    expect(readNativeApi(readSources(moduleName, extension))).toEqual(expectedApi);
  });

  it.each(['.swift', '.kt'])('declares each event in %s', extension => {
    const [eventList = ''] = findMatches(readSources(moduleName, extension), /\bEvents\(([^)]+)/g);

    expect(findMatches(eventList, /(\w+)/g)).toHaveLength(
      readTypeScriptApi(declarations).events.length
    );
  });

  it('registers classes that exist', () => {
    const { apple, android } = JSON.parse(readSources(moduleName, 'expo-module.config.json'));
    const [, packageName, className] = /(.+)\.(\w+)/.exec(android.modules[0]);

    expect(readSources(moduleName, '.swift')).toContain(`class ${apple.modules[0]}: Module`);
    expect(readSources(moduleName, `${className}.kt`)).toContain(`package ${packageName}\n`);
  });
});
