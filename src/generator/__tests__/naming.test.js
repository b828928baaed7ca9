import { generateModel } from "../index.js";
import { className, propertyName } from "../naming/identifiers.js";

const pairs = (text) =>
  text
    .trim()
    .split(/\s+/)
    .map((pair) => pair.split(":"));

test.each(
  pairs(`
    user_name:userName User-Name:userName USER_NAME:userName userID:userId
    HTMLBody:htmlBody line_1:line1 2fa:field2fa @odata.count:odataCount
    prénom:prenom pre\u0301nom:prenom город:gorod ЖУК:zhuk GRÖSSE:groesse
    имяФайла:imyaFayla ｎａｍｅ:name 名前:field chef's_pick:chefsPick
    chef’s-pick:chefsPick imageURLs:imageUrls userIDsList:userIdsList
    S3bucket:s3bucket R&D:rD ♥:field
  `),
)("key %s is property %s", (key, name) => {
  expect(propertyName(key)).toBe(name);
});

test.each(
  pairs(`
    categories:Category children:Child addresses:Address cookies:Cookie
    caches:Cache calories:Calorie line_items:LineItem people:Person
    statuses:Status beaches:Beach coaches:Coach movies:Movie indices:Index
    menus:Menu emojis:Emoji imageURLs:ImageUrl SKUs:Sku ids:Id ITEMS:Item
    canvases:Canvas analyses:Analysis databases:Database responses:Response
    axes:Axis photos:Photo schemas:Schema metrics:Metric pdfs:Pdf visas:Visa
    data:Data metadata:Metadata status:Status sms:Sms os:Os gps:Gps
    canvas:Canvas news:News timeseries:Timeseries analysis:Analysis media:Media
    alias:Alias ios:Ios aws:Aws analytics:Analytics specimen:Specimen
    address:Address s:S 3ds:Field3ds
  `),
)("the items of %s are a %s", (key, name) => {
  expect(className(key, true)).toBe(name);
});

test("an object that is no item keeps its plural", () => {
  expect(className("settings", false)).toBe("Settings");
});

test.each([
  ["APIResponse", "dart", "APIResponse", "api_response.dart"],
  ["user_profile", "freezed", "UserProfile", "user_profile.dart"],
  ["userProfile", "typescript", "UserProfile", "user-profile.ts"],
  ["Users", "kotlin", "Users", "Users.kt"],
  ["list", "dart", "ListModel", "list_model.dart"],
])(
  "root name %s in %s is %s, in %s",
  async (rootName, language, name, file) => {
    const { code, fileName } = await generateModel({
      json: '[{"a":1}]',
      rootName,
      language,
    });
    expect(code).toMatch(new RegExp(`(class|interface) ${name}\\b`));
    expect(fileName).toBe(file);
  },
);

test("a root named like its children is one class with them", async () => {
  const json = '{"id":1,"replies":[{"id":2,"replies":[]}]}';
  const { code, classCount } = await generateModel({ json, rootName: "Reply" });
  expect(classCount).toBe(1);
  expect(code).toContain("final List<Reply> replies;");
});
