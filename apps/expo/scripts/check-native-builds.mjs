// Builds both Hermes bundles and generates both native projects, with no phone SDK.
import assert from "node:assert/strict";
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, statSync } from "node:fs";
import path from "node:path";
import { appFolder, expo } from "./expo.mjs";

const MAX_BUNDLE_BYTES = 9_000_000;

const ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "ACCESS_WIFI_STATE",
  "CAMERA",
  "INTERNET",
  "POST_NOTIFICATIONS",
  // Meet reminders are scheduled again after a restart.
  "RECEIVE_BOOT_COMPLETED",
  "VIBRATE",
  // Up to Android 9, expo-image-picker needs it to open the camera.
  "WRITE_EXTERNAL_STORAGE",
];

const IOS_PERMISSIONS = [
  "NSCalendarsUsageDescription",
  "NSCameraUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

const workspace = path.join(appFolder, "../..");
// Inside the app, so that packages resolve, but apart from anyone's own ios/ and android/.
const scratch = path.join(appFolder, ".expo/native-check");
const read = (...parts) => readFileSync(path.join(...parts), "utf8");

function checkBundles() {
  const output = path.join(scratch, "bundles");
  expo(["export", "--platform", "ios", "--platform", "android", "--output-dir", output]);
  const { fileMetadata } = JSON.parse(read(output, "metadata.json"));
  for (const platform of ["ios", "android"]) {
    const { bundle } = fileMetadata[platform];
    const { size } = statSync(path.join(output, bundle));
    console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);
    assert.match(bundle, /\.hbc$/);
    assert.ok(size < MAX_BUNDLE_BYTES, `The ${platform} bundle is over its budget.`);
  }
}

/** The app's own manifest and its libraries', which Gradle merges. */
function androidPermissions(project) {
  const modules = path.join(workspace, "node_modules");
  const libraries = readdirSync(modules).flatMap((name) =>
    name.startsWith("@")
      ? readdirSync(path.join(modules, name)).map((inner) => `${name}/${inner}`)
      : name,
  );
  const tags = libraries
    .map((name) => path.join(modules, name, "android/src/main/AndroidManifest.xml"))
    .filter(existsSync)
    .concat(path.join(project, "android/app/src/main/AndroidManifest.xml"))
    .flatMap((file) => read(file).match(/<uses-permission\b[^>]*>/g) ?? []);
  const nameOf = (tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1];
  const blocked = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  return [...new Set(tags.map(nameOf))].filter((name) => !blocked.includes(name)).sort();
}

function generateProjects() {
  const project = path.join(scratch, "project");
  for (const entry of ["app.config.ts", "package.json", "assets"]) {
    cpSync(path.join(appFolder, entry), path.join(project, entry), { recursive: true });
  }
  expo(["prebuild", project, "--no-install"], { CI: "1" });
  return project;
}

function stringsUnder(key, plist) {
  const list = new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, "s").exec(plist)?.[1] ?? "";
  return [...list.matchAll(/<string>(.*?)<\/string>/g)].map(([, value]) => value);
}

function checkLaunch(project) {
  const ios = path.join(project, "ios/DishRatingSocial");
  assert.match(read(ios, "Info.plist"), /UIApplicationSceneManifest/);
  assert.match(read(ios, "SplashScreen.storyboard"), /image="SplashScreenLogo"/);
  assert.match(
    read(project, "android/app/src/main/res/values/colors.xml"),
    /splashscreen_background">#197a92/i,
  );
  console.log("Both projects open on the app's own splash, and iOS adopts scenes.");
}

function checkPermissions(project) {
  assert.deepEqual(androidPermissions(project), ANDROID_PERMISSIONS);
  const plist = read(project, "ios/DishRatingSocial/Info.plist");
  assert.deepEqual(plist.match(/NS\w+UsageDescription/g).sort(), IOS_PERMISSIONS);
  assert.deepEqual(stringsUnder("UIBackgroundModes", plist).sort(), ["fetch", "processing"]);
  assert.equal(stringsUnder("BGTaskSchedulerPermittedIdentifiers", plist).length, 1);
  const entitlements = read(project, "ios/DishRatingSocial/DishRatingSocial.entitlements");
  assert.doesNotMatch(entitlements, /aps-environment/);
  console.log("Both projects ask only for the permissions that the app needs.");
}

rmSync(scratch, { recursive: true, force: true });
try {
  const project = generateProjects();
  checkPermissions(project);
  checkLaunch(project);
  if (!process.argv.includes("--projects-only")) checkBundles();
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
