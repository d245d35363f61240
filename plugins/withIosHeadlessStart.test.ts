import { execFileSync } from 'node:child_process';
import path from 'node:path';

import withIosHeadlessStart from './withIosHeadlessStart';

/** Returns the file that prebuild starts from. */
function readTemplateAppDelegate(): string {
  const archivePath = path.join(require.resolve('expo/package.json'), '../template.tgz');
  const memberPath = 'package/ios/HelloWorld/AppDelegate.swift';
  return execFileSync('tar', ['-xOzf', archivePath, memberPath]).toString();
}

async function applyPlugin(contents: string): Promise<string> {
  const { appDelegate } = withIosHeadlessStart({}).mods.ios;
  const { modResults } = await appDelegate({ modRequest: {}, modResults: { contents } });
  return modResults.contents;
}

it('starts the React host between creating the factory and finishing the launch', async () => {
  expect(await applyPlugin(readTemplateAppDelegate())).toMatch(
    /let factory =.+initializeReactHost\(.+didFinishLaunchingWithOptions: launchOptions/s,
  );
});

it('changes nothing in a second prebuild', async () => {
  const contents = await applyPlugin(readTemplateAppDelegate());

  expect(await applyPlugin(contents)).toBe(contents);
});

it('rejects an AppDelegate without the launch method', async () => {
  await expect(applyPlugin('class AppDelegate {}')).rejects.toThrow('Failed to match');
});
