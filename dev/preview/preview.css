#phone {
  height: 100%;
}

#panel {
  display: none;
}

@media (min-width: 760px) {
  body {
    align-items: center;
    background: #dce3ea;
    display: flex;
    gap: 32px;
    justify-content: center;
  }

  #phone {
    border-radius: 32px;
    box-shadow: 0 12px 32px #16232f47;
    height: min(844px, 96%);
    overflow: hidden;
    width: 390px;
  }

  #panel {
    display: grid;
    font-family: Figtree-Regular, sans-serif;
    gap: 8px;
    max-height: 96%;
    overflow: auto;
    width: 280px;
  }

  #panel button {
    background: #fff;
    border: 1px solid #7a8896;
    border-radius: 12px;
    cursor: pointer;
    font: inherit;
    min-height: 40px;
  }
}
