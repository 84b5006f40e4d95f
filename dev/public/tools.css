/* The pages around the app: the phone frame with its controls, and the gallery. */

.tool {
  flex: 1;
  overflow: auto;
  background: #e6e2db;
  color: #1a1917;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.tool h1 {
  margin: 0 auto 0 0;
  font-size: 20px;
}
.tool h2 {
  width: 100%;
  margin: 0;
  font-size: 15px;
}
.tool a {
  color: #0b5299;
}
.tool label {
  display: flex;
  flex-direction: column;
  gap: 2px;
  font-size: 12px;
}
.tool select,
.tool .control {
  padding: 7px 10px;
  border: 1px solid #cfc9bf;
  border-radius: 10px;
  background: #fff;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.tool header,
.tool section {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
.tool iframe {
  border: 0;
  transform-origin: 0 0;
}

.preview {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
}
.preview .phone {
  flex: none;
  overflow: hidden;
  border: 10px solid #1a1917;
  border-radius: 48px;
  background: #f5f3ef;
}
.preview aside {
  box-sizing: border-box;
  width: min(830px, 58vw);
  height: 100%;
  overflow: auto;
  padding: 24px 8px;
}
.preview aside > section,
#controls > section {
  margin-top: 12px;
  padding: 14px 16px;
  border-radius: 18px;
  background: #f5f3ef;
}
.preview ul {
  width: 100%;
  max-height: 110px;
  margin: 0;
  overflow: auto;
  padding: 0;
}
.preview li {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 3px 0;
}
.preview li span {
  flex: 1;
}
.preview li time {
  width: 80px;
  font-variant-numeric: tabular-nums;
}

.gallery header {
  position: sticky;
  top: 0;
  z-index: 1;
  gap: 20px;
  padding: 12px 24px;
  background: #f5f3ef;
}
.gallery section {
  gap: 20px 28px;
  padding: 20px 24px;
}
.gallery figure {
  display: grid;
  grid-template-columns: auto auto;
  gap: 6px 8px;
  margin: 0;
}
.gallery figcaption {
  grid-column: span 2;
}
.gallery .thumbnail {
  overflow: hidden;
  border-radius: 22px;
  background: #f5f3ef;
}
