:root {
  color-scheme: dark;
  accent-color: #2ed373;
  background: #222;
  color: #fff;
  font:
    14px Roboto,
    system-ui,
    sans-serif;
}
body {
  margin: 0;
}
#root {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 24px;
}
h2 {
  margin: 0;
  color: #aaa;
  font-size: 13px;
  font-weight: 500;
  line-height: 44px;
  text-align: center;
}
.phone {
  display: block;
  box-sizing: border-box;
  width: 412px;
  height: min(915px, 100vh - 64px);
  border: 0;
  border-radius: 28px;
}
.home-screen {
  display: flex;
  flex-wrap: wrap;
  align-content: flex-start;
  gap: 12px 20px;
  overflow: auto;
  padding: 26px;
  background: url('../../src/assets/images/backdrop-forest.png') 0 0 / 100% 100%;
}
.home-screen.screen-off > * {
  visibility: hidden;
}
.home-screen.screen-off {
  background: #000;
}
.home-screen > p,
.home-screen > .actions {
  width: 100%;
  margin: 0;
}
.home-screen > .hint {
  color: #ccc;
  line-height: 1.5;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
.widget {
  position: relative;
  display: block;
  margin-bottom: 4px;
  padding: 0;
  border: 0;
  background: none;
}
.widget canvas {
  display: block;
  width: 100%;
}
.widget.placeholder {
  border: 1px dashed #2ed373;
  border-radius: 24px;
  background: #141414;
}
.controls-column {
  width: 280px;
}
.controls {
  display: grid;
  gap: 10px;
}
.controls fieldset {
  display: grid;
  gap: 5px;
  min-width: 0;
  margin: 0;
  border: 1px solid #444;
  border-radius: 12px;
}
.controls label {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 8px;
}
button,
select,
input {
  font: inherit;
}
button,
select {
  padding: 3px 10px;
  border: 1px solid #707070;
  border-radius: 8px;
  background: #1a1a1a;
  color: inherit;
  cursor: pointer;
}
