html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #f7f5f0;
}

#root {
  display: flex;
}

.desktop {
  display: flex;
  flex: 1;
  gap: 48px;
  align-items: center;
  justify-content: center;
  background: #eee8dd;
}

.phone {
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 8px solid #221f1b;
  border-radius: 20px;
  background: #f7f5f0;
}

.panel,
.system-dialog {
  color: #221f1b;
  font: 13px/1.5 ui-monospace, Menlo, Consolas, monospace;
}

.panel {
  width: 290px;
  max-height: calc(100vh - 40px);
  overflow-y: auto;
}

.panel h1 {
  margin: 0;
  font-size: 24px;
}

.panel h1 span,
.panel a {
  color: #b02c14;
}

.panel h2 {
  margin: 24px 0 8px;
  color: #6a645c;
  font-size: 11px;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

.panel label {
  display: flex;
  gap: 8px;
  align-items: center;
  min-height: 32px;
  accent-color: #c8341a;
}

.panel button,
.system-dialog button {
  display: block;
  width: 100%;
  min-height: 44px;
  margin: 8px 0;
  padding: 8px 12px;
  border: 1px solid #d9d2c5;
  background: #fffefb;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

.panel button:hover,
.system-dialog button:hover {
  border-color: #221f1b;
}

.panel small {
  display: block;
  color: #6a645c;
}

.panel ul {
  margin: 0;
  padding: 0;
  list-style: none;
}

.panel ul:empty::before {
  color: #6a645c;
  content: "Invites and password resets appear here.";
}

.panel li {
  padding: 8px 0;
  border-top: 1px solid #d9d2c5;
  overflow-wrap: anywhere;
}

.system-dialog {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 16px;
  border: 0;
  border-radius: 16px 16px 0 0;
  background: #f7f5f0;
  overflow-wrap: anywhere;
}

.system-dialog h2 {
  margin: 0;
  font-size: 15px;
}
