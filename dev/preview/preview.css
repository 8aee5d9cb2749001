@font-face {
  font-family: Ionicons;
  src: url(/Ionicons.ttf);
}

/* react-native-web's font stack names this family. Inter substitutes for the phone's system font. */
@font-face {
  font-family: BlinkMacSystemFont;
  font-weight: 100 900;
  src: url(/InterVariable.woff2);
}

html,
body,
#root {
  height: 100%;
  overflow: hidden;
  font-family: -apple-system, BlinkMacSystemFont, sans-serif;
}

#root {
  display: flex;
}

/* Phones draw neither persistent scroll bars nor focus outlines on text inputs. */
* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

.phone-frame {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #e2e8f0;
  color: #0f172a;
  font-size: 14px;
}

.phone-frame iframe {
  flex: none;
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #0f172a;
  border-radius: 32px;
}

.phone-frame aside {
  width: 300px;
  max-height: 90vh;
  overflow: auto;
  overflow-wrap: anywhere;
}

.phone-frame h2 {
  margin: 20px 0 6px;
  font-weight: 800;
}

.phone-frame label {
  display: flex;
  justify-content: space-between;
  padding: 4px 0;
}

.phone-frame li {
  margin-bottom: 6px;
  padding: 8px 12px;
  border-radius: 10px;
  background: white;
  white-space: pre-wrap;
}

.phone-frame li :is(a, button) {
  color: #4f46e5;
  text-align: left;
}

/* react-native-web paints the thumb of an active Switch teal; on phones it is white. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: white !important;
}
