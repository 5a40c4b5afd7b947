body {
  margin: 0;
  background: #dde1eb;
  color: #1f2637;
  font:
    14px system-ui,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 24px;
  padding: 16px;
}

iframe {
  border: 10px solid #0e1017;
  border-radius: 44px;
  background: #f5f6fa;
}

aside {
  box-sizing: border-box;
  width: 340px;
  max-height: 864px;
  overflow-y: auto;
  padding: 4px 20px 20px;
  border-radius: 16px;
  background: #fff;
}

h1 {
  font-size: 20px;
}

h2 {
  margin: 14px 0 6px;
  color: #5b677a;
  font-size: 13px;
}

button {
  margin: 0 6px 6px 0;
  padding: 7px 11px;
  border: 0;
  border-radius: 8px;
  background: #ececfe;
  color: #4f46e5;
  font: inherit;
  cursor: pointer;
}

button:active {
  opacity: 0.6;
}

output {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

/* A phone-sized window is the frame itself, with the panel below it. */
@media (max-width: 500px), (max-height: 500px) {
  main {
    padding: 0;
  }

  iframe {
    width: 100vw;
    height: 100vh;
    border: 0;
    border-radius: 0;
  }
}
