@import './fonts.css';

body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 32px;
  margin: 24px;
  background: #dfe3dc;
  color: #1e2420;
  font: 14px/20px 'Inter-Regular';
}

#phone {
  position: sticky;
  top: 24px;
  width: 390px;
  height: min(844px, 100vh - 68px);
  border: 10px solid #101512;
  border-radius: 28px;
}

#panel {
  width: 420px;
}

section {
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 22px;
  background: #fff;
}

h2 {
  margin: 0 0 8px;
  font: 19px/24px 'Outfit-SemiBold';
}

form,
.controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

button,
input,
select {
  max-width: 100%;
  padding: 6px 12px;
  border: 1px solid #c3c8be;
  border-radius: 10px;
  background: #f7f7f3;
  font: inherit;
}

input {
  width: 180px;
}

button {
  cursor: pointer;
}

.link {
  display: block;
  width: 100%;
  margin-top: 6px;
  overflow: hidden;
  text-align: left;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.link small {
  display: block;
  color: #5c655f;
}

output {
  display: block;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
