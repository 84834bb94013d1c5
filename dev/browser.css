/* Centres the app at phone width. The transform makes body the containing block of modals. */
@media (min-width: 500px) {
  html {
    background: #d9dce1;
  }

  html body {
    width: 390px;
    margin: 0 auto;
    transform: translateZ(0);
    box-shadow: 0 0 40px #0003;
  }
}

/* Phones draw no focus outline; the fields show focus themselves. */
input:focus,
textarea:focus {
  outline: none;
}

.system-dialog {
  width: 270px;
  margin: auto;
  padding: 20px;
  border-radius: 20px;
  color: #181e25;
  font: 15px Inter_400Regular;
  text-align: center;
}

.system-dialog::backdrop {
  background: #0009;
}

.system-dialog h2 {
  margin-bottom: 6px;
  font: 17px Inter_600SemiBold;
}

.system-dialog input,
.system-dialog button {
  width: 100%;
  min-height: 44px;
  margin-top: 10px;
  padding: 0 16px;
  border-radius: 22px;
  background: #f2f2f2;
  font: 15px Inter_600SemiBold;
}

.system-dialog button[value='confirm'] {
  background: #7ddd7d;
}
