import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { phoneBackupFiles } from "../backupFiles";

const mockFiles = new Map();

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  // As on a phone, `write` is synchronous and overwrites, and `text` is asynchronous.
  File: class {
    constructor(...parts) {
      this.uri = parts.join("/");
    }
    get size() {
      return Buffer.byteLength(mockFiles.get(this.uri));
    }
    write(text) {
      mockFiles.set(this.uri, text);
    }
    async text() {
      return mockFiles.get(this.uri);
    }
  },
}));

const PICKED_URI = "content://downloads/42";

function pickFile(assetFields = {}) {
  mockFiles.set(PICKED_URI, "ışık");
  const assets = [{ uri: PICKED_URI, mimeType: "application/octet-stream", ...assetFields }];
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });
  return phoneBackupFiles.pickFile();
}

afterEach(() => {
  mockFiles.clear();
  jest.restoreAllMocks();
});

test("the share sheet gets a file URI whose content is already written", async () => {
  const sharedFiles = [];
  shareAsync.mockImplementation(async (uri, { mimeType }) => {
    sharedFiles.push([uri, mimeType, mockFiles.get(uri)]);
  });

  await phoneBackupFiles.shareFile("backup.json", "{}");

  expect(sharedFiles).toEqual([["file:///cache/backup.json", "application/json", "{}"]]);
});

test("a second export replaces the file, which stays for the receiving app", async () => {
  await phoneBackupFiles.shareFile("backup.json", "first");

  await phoneBackupFiles.shareFile("backup.json", "second");

  expect([...mockFiles.values()]).toEqual(["second"]);
});

test("a cancelled picker gives null", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await phoneBackupFiles.pickFile()).toBeNull();
});

test("a picked file gives its text", async () => {
  const file = await pickFile();

  expect(await file.readText()).toBe("ışık");
});

test.each([
  ["the picker", { size: 5000 }, 5000],
  ["the file when the picker reports none", {}, 7],
])("the size comes from %s", async (_, assetFields, expected) => {
  expect((await pickFile(assetFields)).size).toBe(expected);
});

test.each([
  ["ios", true],
  ["android", false],
])("%s accepts any type, with copyToCacheDirectory: %s", async (platform, copyToCacheDirectory) => {
  jest.replaceProperty(Platform, "OS", platform);

  await pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: "*/*", copyToCacheDirectory });
});
