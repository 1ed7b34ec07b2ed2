.start {
  max-width: 512px;
  min-height: 100vh;
  justify-content: center;
  text-align: center;

  > svg {
    width: 96px;
    align-self: center;
  }

  .intro {
    margin-bottom: 8px;
    color: var(--muted);
  }

  form {
    text-align: start;
  }
}

.picker {
  position: relative;
  display: grid;
  gap: 4px;
  padding: 28px 16px;
  border: 2px dashed var(--primary);
  border-radius: 12px;
  background: var(--paper);
  color: var(--primary);
  text-align: center;

  input {
    position: absolute;
    inset: 0;
    height: 100%;
    opacity: 0;
    cursor: pointer;
  }
}

.beside {
  display: flex;
  gap: 8px;
}

.back {
  align-self: start;
}

.banner {
  position: relative;
  display: grid;
  align-content: end;
  gap: 6px;
  min-height: 160px;
  padding: 24px;
  overflow: hidden;
  border-radius: 24px;
  color: var(--white);
  isolation: isolate;

  svg {
    position: absolute;
    z-index: -1;
    top: -40px;
    right: -50px;
    width: 260px;
    opacity: 0.12;
    rotate: -12deg;
  }
}

section {
  margin-top: 12px;
}

ul {
  display: grid;
  gap: 8px;
  padding: 0;
  list-style: none;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  text-align: start;

  svg {
    flex: none;
    width: 44px;
  }

  .summary {
    display: flex;
    flex: 1;
    flex-wrap: wrap;
    align-items: center;
    gap: 6px 12px;
  }

  .words {
    flex-basis: 15rem;
    white-space: pre-wrap;
  }
}

button.row:hover {
  background: var(--paper);
}

.letter {
  padding: clamp(20px, 6vw, 40px);
  background: var(--paper);

  p {
    margin-bottom: 24px;
    /* Resolves the text direction separately for each paragraph. */
    unicode-bidi: plaintext;
    font:
      1.1875rem/1.65 ui-serif,
      Georgia,
      serif;
    white-space: pre-wrap;
  }
}

.gallery {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
}

figure {
  display: flex;
  flex: 1 1 240px;
  flex-direction: column;
  gap: 12px;

  &:not(.photo) {
    flex-basis: 100%;
  }

  &:not(.audio) .stage {
    min-height: 160px;
    background: var(--page);
  }
}

.stage {
  display: grid;
  flex: 1;
  place-items: center;
  overflow: hidden;
  border-radius: 12px;

  img,
  video,
  audio {
    width: 100%;
    max-height: 70vh;
    object-fit: contain;
  }

  progress {
    width: 60%;
  }
}

figcaption {
  display: flex;
  align-items: center;
  gap: 12px;
}

dialog {
  width: min(480px, 95%);
  margin: auto;
  padding: 24px;
  border: 0;
  border-radius: 20px;
  background: var(--card);
  color: var(--ink);

  &::backdrop {
    background: #0008;
  }

  h2 {
    font-size: 1.5rem;
  }

  p {
    margin: 12px 0 24px;
    color: var(--muted);
  }
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;

  .button {
    flex: 1 0 auto;
  }
}
