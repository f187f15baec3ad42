:root {
  color-scheme: dark;
}
body {
  max-width: 480px;
  margin: 0 auto;
  padding: 48px 16px;
  background: #0f1115 radial-gradient(circle at 50% 90px, #5b5fea44, transparent 280px) no-repeat;
  color: #b6c0d0;
  font:
    500 15px/22px Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: grid;
  justify-items: center;
  gap: 8px;
  margin-bottom: 28px;
  color: #fff;
  font-size: 20px;
  font-weight: 800;
}
main {
  display: grid;
  gap: 20px;
}
h1 {
  margin: 8px 0;
  color: #fff;
  font-size: 28px;
  font-weight: 800;
  line-height: 34px;
}
h2 {
  margin: 0;
  color: #fff;
  font-size: 18px;
  font-weight: 800;
}
p {
  margin: 8px 0;
}
p:last-child {
  margin-bottom: 0;
}
nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}
label {
  display: block;
  margin: 20px 0 8px;
  font-size: 13px;
  font-weight: 700;
}
input {
  box-sizing: border-box;
  width: 100%;
  height: 52px;
  padding: 0 16px;
  border: 1px solid #ffffff24;
  border-radius: 16px;
  background: #23252f;
  color: #fff;
  font: inherit;
  font-size: 16px;
}
input:has(+ .error) {
  border-color: #f87171;
}
button {
  width: 100%;
  border: none;
  background: none;
  font: inherit;
  cursor: pointer;
}
code {
  display: inline-block;
  margin-top: 4px;
  padding: 12px 16px;
  border-radius: 16px;
  background: #23252f;
  color: #fff;
  font-size: 16px;
  letter-spacing: 1px;
  user-select: all;
}
.card {
  padding: 24px 20px;
  border: 1px solid #ffffff14;
  border-radius: 28px;
  background: #17191f;
}
.centered {
  text-align: center;
}
.caption {
  color: #94a3b8;
  font-size: 13px;
  line-height: 19px;
}
.button {
  display: block;
  margin-top: 24px;
  padding: 15px 24px;
  border-radius: 26px;
  background: linear-gradient(90deg, #5b5fea, #9333ea);
  color: #fff;
  font-size: 16px;
  font-weight: 700;
  text-decoration: none;
}
.destructive {
  background: #b91c1c;
}
.error {
  color: #f87171;
  font-size: 13px;
}
.link,
nav a {
  padding: 11px 12px;
  color: #a5b4fc;
  font-weight: 700;
  text-decoration: none;
}
