<!-- Invented test data, in a layout that the gazette uses. -->
<div id="textoxslt">
<p>Las solicitudes se presentarán en el plazo de quince días hábiles desde la publicación.</p><h5>ANEXO I</h5>
<table>
<tr><td>N.º</td><td>País</td><td>Ciudad</td><td>Misión</td><td>Puesto</td><td>Nivel</td><td>Grupo</td></tr>
<tr><td>1</td><td>Angola</td><td>Luanda</td><td>Embajada</td><td>Segunda Jefatura</td><td>28</td><td>C</td></tr>
<tr><td>2</td><td>Chile</td><td>Santiago</td><td>Consulado General</td><td>Cónsul General</td><td>30</td><td>B</td></tr>
<tr><td>3</td><td>Chile</td><td>Santiago</td><td>Embajada</td><td>Consejero/a Cultural</td><td>28</td><td>B</td></tr>
</table>

</div>
