:root {
  color-scheme: light dark;
  font:
    13px/1.4 system-ui,
    sans-serif;
}
body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  margin: 0;
  padding: 16px;
  background: light-dark(#d0ced3, #0b0b10);
}
.phone {
  padding: 20px 0 0;
  border: 8px solid #22243a;
  border-radius: 40px;
  overflow: hidden;
  background: light-dark(#f6f4f1, #14151f);
}
iframe {
  display: block;
  width: 390px;
  height: min(824px, 100vh - 68px);
  min-height: 560px;
  border: 0;
}
aside {
  width: 320px;
}
fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 0 0 10px;
  border: 1px solid #8c8da0;
  border-radius: 10px;
}
legend {
  font-weight: 600;
}
label {
  display: flex;
  justify-content: space-between;
  width: 100%;
}
select {
  width: 150px;
}

@media (max-width: 440px) {
  body {
    padding: 0;
  }
  .phone {
    width: 100%;
    padding: 0;
    border: 0;
    border-radius: 0;
  }
  iframe {
    width: 100%;
    height: 100vh;
  }
}
