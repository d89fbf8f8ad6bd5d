body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

/* A phone overlays its scroll indicators and draws no outline around a focused text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A page cannot set env(safe-area-inset-*), so this pads the element that measures them. */
.has-insets > [style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

@media (max-height: 700px) {
  .has-insets > [style*='safe-area-inset'] {
    padding: 20px 0 0 !important;
  }
}

.date-picker {
  display: grid;
  gap: 16px;
  margin: auto;
  padding: 20px;
  border-radius: 16px;
  background: Canvas;
  color: CanvasText;
  box-shadow: 0 0 0 100vmax rgb(0 0 0 / 50%);
  font:
    16px BlinkMacSystemFont,
    sans-serif;
}

.date-picker input,
.date-picker button {
  min-height: 44px;
  font: inherit;
}
