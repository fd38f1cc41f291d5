.dev-page {
  display: flex;
  flex: 1;
  min-height: 0;
  justify-content: center;
  color-scheme: light dark;
  background: light-dark(#e6e0d6, #000);
  color: CanvasText;
  font:
    14px/1.45 system-ui,
    sans-serif;
}

.dev-phone {
  position: relative;
  display: flex;
  flex: 1;
  overflow: clip;
  min-width: 0;
}

.dev-panel {
  display: none;
}

.dev-sheet {
  position: absolute;
  z-index: 1;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 16px;
  background: Canvas;
}

.dev-sheet > :is(iframe, ul) {
  flex: 1;
  margin: 0;
  padding: 0;
  overflow: auto;
  border: 0;
  list-style: none;
}

.dev-sheet button {
  width: 100%;
  min-height: 44px;
  font: inherit;
}

.dev-sheet li button {
  border: 0;
  background: none;
  text-align: start;
}

@media (min-width: 860px) {
  .dev-page {
    gap: 28px;
    padding: 16px;
  }

  .dev-phone {
    flex: 0 0 390px;
    max-height: 844px;
    border-radius: 20px;
    outline: 1px solid #8886;
  }

  .dev-panel {
    display: block;
    width: 380px;
    overflow: auto;
  }

  .dev-panel h2 {
    margin: 18px 0 4px;
    font-size: 15px;
  }

  .dev-panel :is(p, label) {
    display: block;
    margin: 6px 0;
  }

  .dev-panel :is(button, select) {
    margin: 2px 4px 2px 0;
    font: inherit;
  }

  .dev-panel pre {
    margin: 4px 0;
    overflow: auto;
    font-size: 11px;
  }

  .dev-panel fieldset {
    min-width: 0;
  }
}
