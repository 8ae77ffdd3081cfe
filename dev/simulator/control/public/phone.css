#phones {
  display: flex;
  gap: 20px;
  padding: 20px 0;
}

@media (min-width: 900px) {
  body {
    flex-wrap: nowrap;
    justify-content: safe center;
  }

  #phones {
    position: sticky;
    top: 0;
  }
}

/* A 390 by 844 screen inside an 8 px bezel. The margins give back the space that scaling frees. */
.phone {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 406px;
  height: 860px;
  margin: 0 calc(406px * (var(--scale) - 1)) calc(860px * (var(--scale) - 1)) 0;
  overflow: hidden;
  border: 8px solid #14262a;
  border-radius: 54px;
  box-shadow:
    0 0 0 1px var(--controlBorder),
    0 12px 32px rgb(20 38 42 / 18%);
  transform: scale(var(--scale));
  transform-origin: top left;
}

.phone.loaded p {
  display: none;
}

.phone iframe {
  position: absolute;
  width: 100%;
  height: 100%;
  border: 0;
}

/* The camera cutout and the home indicator. */
.phone::before,
.phone::after {
  position: absolute;
  z-index: 1;
  border-radius: 16px;
  content: '';
  pointer-events: none;
}

.phone::before {
  top: 10px;
  width: 104px;
  height: 28px;
  background: #000;
}

.phone::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: var(--text);
}
