:root {
  color-scheme: light dark;
  --background: #f2f2f2;
  --surface: #ffffff;
  --border: #e3e5e8;
  --text: #181e25;
  --secondary: #5f6875;
  --positive: #15753a;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f1419;
    --surface: #1c232b;
    --border: #2b333d;
    --text: #f5f7f8;
    --secondary: #a0a9b4;
    --positive: #7ddd7d;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    15px/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  padding: 16px max(20px, 50% - 200px) 76px;
  border-radius: 0 0 28px 28px;
  background: #181e25;
  color: #f5f7f8;
  display: flex;
  align-items: center;
  gap: 8px;
}
header strong {
  flex: 1;
  font-size: 22px;
}
header a {
  padding: 11px 16px;
  border-radius: 22px;
  background: #2b333d;
  color: inherit;
}
main {
  display: grid;
  gap: 12px;
  max-width: 440px;
  margin: -60px auto 0;
  padding: 0 20px 32px;
}
section {
  padding: 20px;
  border-radius: 20px;
  background: var(--surface);
}
h1 {
  font-size: 20px;
}
p,
li {
  color: var(--secondary);
}
a {
  font-weight: 600;
  text-decoration: none;
}
ol {
  margin-top: 16px;
  padding: 0;
  list-style: none;
}
li {
  position: relative;
  padding: 10px 0 10px 36px;
}
li::before {
  content: '';
  position: absolute;
  top: 9px;
  left: 0;
  box-sizing: border-box;
  width: 24px;
  height: 24px;
  border: 2px solid var(--border);
  border-radius: 50%;
  color: #181e25;
  font-size: 13px;
  line-height: 20px;
  text-align: center;
}
li + li::after {
  content: '';
  position: absolute;
  top: -7px;
  left: 11px;
  height: 14px;
  border-left: 2px solid var(--border);
}
li.completed,
li[aria-current] {
  color: var(--text);
  font-weight: 600;
}
li.completed::before {
  content: '✓';
  border-color: #7ddd7d;
  background: #7ddd7d;
}
li[aria-current]::before {
  border: 7px solid var(--positive);
}
.summary {
  padding: 28px 20px;
  text-align: center;
}
.amount {
  color: var(--text);
  font-size: 34px;
  font-weight: 700;
}
.arrived .amount {
  color: var(--positive);
}
.stopped .amount {
  color: var(--secondary);
  text-decoration: line-through;
}
.button {
  padding: 16px;
  border-radius: 27px;
  background: #7ddd7d;
  color: #181e25;
  text-align: center;
}
.note {
  padding: 4px 12px;
  font-size: 13px;
  text-align: center;
}
