html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #d3ddd8;
}

.phone {
  position: relative;
  display: flex;
  width: 100%;
  height: 100%;
  overflow: clip;
  isolation: isolate;
}

.phone.framed {
  flex: none;
  width: 390px;
  height: min(844px, 100% - 32px);
  border-radius: 40px;
  box-shadow: 0 20px 60px rgb(22 33 29 / 25%);
}

/* A phone draws no scroll bars, and no outline around a focused text field. */
.phone * {
  scrollbar-width: none;
}

.phone input {
  outline: none;
}

/* A phone turns `textAlign: 'left'` into `right` in a right-to-left layout. */
.phone [dir='rtl'] [style*='text-align: left'] {
  text-align: right !important;
}
