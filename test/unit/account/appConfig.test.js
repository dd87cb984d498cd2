import createAppConfig from "@/app.config";

function createConfigFor(env) {
  jest.replaceProperty(process, "env", env);
  return createAppConfig({ projectRoot: process.cwd() });
}

afterEach(() => {
  jest.restoreAllMocks();
});

test("with no settings, the app has no Firebase project and claims no web links", () => {
  const { extra, ios, android } = createConfigFor({});
  expect([extra.firebase, ios.associatedDomains, android.intentFilters]).toEqual([
    undefined,
    [],
    [],
  ]);
});

test("the Firebase project comes from the environment", () => {
  const { extra } = createConfigFor({ FIREBASE_PROJECT_ID: "club", FIREBASE_API_KEY: "key" });
  expect(extra.firebase).toEqual({ projectId: "club", apiKey: "key" });
});

test("both platforms claim the live links of the base address", () => {
  const { ios, android } = createConfigFor({ LINK_BASE_URL: "https://play.example.com/" });
  expect(ios.associatedDomains).toEqual(["applinks:play.example.com"]);
  expect(android.intentFilters[0].data).toEqual([
    { scheme: "https", host: "play.example.com", pathPrefix: "/live/" },
  ]);
});

test.each([
  [{ FIREBASE_PROJECT_ID: "club" }, "FIREBASE_API_KEY is required"],
  [{ PRIVACY_URL: "example.com" }, "PRIVACY_URL must be a URL"],
  [{ LINK_BASE_URL: "https://example.com/play" }, "LINK_BASE_URL must have no path"],
])("the build refuses %j", (env, message) => {
  expect(() => createConfigFor(env)).toThrow(message);
});
