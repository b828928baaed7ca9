export { SnippetsScreen as default } from "../../screens/snippets/SnippetsScreen.js";
