:root {
  color-scheme: light dark;
}

/* On a phone, a text input takes the size of its text and has no focus ring. */
.phone input,
.phone textarea {
  field-sizing: content;
  outline: none;
}

.preview {
  display: flex;
  flex: 1;
  min-width: 0;
}

.phone {
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: clip;
  user-select: none;
}

.panel {
  display: none;
}

.message {
  margin: auto;
  padding: 24px;
  max-width: 28em;
  font:
    16px/1.5 system-ui,
    sans-serif;
  text-align: center;
}

@media (min-width: 760px) {
  .preview {
    align-items: center;
    justify-content: center;
    gap: 48px;
    background: light-dark(#dcdad2, #242825);
  }

  .phone {
    flex: none;
    width: 390px;
    height: min(800px, 100vh - 32px);
    border-radius: 20px;
    box-shadow: 0 16px 48px rgb(0 0 0 / 22%);
  }

  .panel {
    display: grid;
    gap: 20px;
    width: 260px;
    font:
      14px/1.4 Inter_400Regular,
      system-ui,
      sans-serif;
  }

  .panel h1 {
    margin: 0;
    font-size: 20px;
  }

  .panel p {
    margin: 0;
  }

  .panel fieldset {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    margin: 0;
    padding: 0;
    border: 0;
  }

  .panel legend {
    margin-bottom: 8px;
    padding: 0;
    font-weight: 600;
  }

  .panel button {
    padding: 8px 12px;
    border: 0;
    border-radius: 10px;
    background: light-dark(#fff, #3a403c);
    font: inherit;
    cursor: pointer;
  }

  .panel button[aria-pressed='true'] {
    background: #17693f;
    color: #fff;
  }
}
