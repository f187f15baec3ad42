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
p {
  margin: 8px 0;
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
