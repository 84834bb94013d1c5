:root {
  color-scheme: light dark;
  --background: #f4f5f9;
  --surface: #fff;
  --border: #d9dce6;
  --text: #1a1f36;
  --muted: #596178;
  --accent: #4338ca;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #12141d;
    --surface: #1d2130;
    --border: #343a50;
    --text: #f3f4f8;
    --muted: #a5acc2;
  }
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    16px/1.4 system-ui,
    sans-serif;
}

main {
  max-width: 380px;
  margin: 0 auto;
  padding: 24px 20px;
  text-align: center;
}

h1,
h2 {
  margin: 20px 0 0;
  color: var(--muted);
  font-size: 15px;
  font-weight: 500;
}

.badge {
  display: inline-block;
  margin: 0;
  padding: 6px 14px;
  border-radius: 16px;
  background: #fff1d6;
  color: #7a4900;
  font-size: 13px;
  font-weight: 600;
}

.amount {
  margin: 0 0 20px;
  font-size: 38px;
  font-weight: 700;
}

.amount small {
  color: var(--muted);
  font-size: 16px;
}

.card {
  display: grid;
  gap: 8px;
  margin-bottom: 24px;
  padding: 24px;
  border-radius: 18px;
  background: linear-gradient(135deg, #1e1b4b, var(--accent));
  color: #fff;
  text-align: left;
}

.chip {
  width: 42px;
  height: 30px;
  margin-bottom: 36px;
  border-radius: 6px;
  background: linear-gradient(135deg, #f8e3a1, #c9a227);
}

.number {
  font-size: 20px;
  letter-spacing: 2px;
}

form {
  display: grid;
  gap: 10px;
}

button {
  min-height: 48px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

button.primary {
  min-height: 54px;
  border: 0;
  background: var(--accent);
  color: #fff;
  font-weight: 600;
}

a {
  color: inherit;
}

label {
  display: grid;
  gap: 4px;
  color: var(--muted);
  font-size: 14px;
  text-align: left;
}

input {
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: var(--text);
  font-size: 16px;
}
