<!-- Invented test data, in a layout that the gazette uses. -->
<div id="textoxslt">
<p>Las solicitudes se presentarán en el plazo de quince días hábiles desde la publicación.</p><h5>ANEXO I</h5>
<table>
<tr><td>N.º</td><td>Plazas</td><td>Puesto de trabajo<br>Localidad</td><td>Nivel<br>C. específico</td><td>Adscripción</td></tr>
<tr><td></td><td></td><td>OFICINAS ECONÓMICAS Y COMERCIALES</td><td></td><td></td></tr>
<tr><td></td><td></td><td>Japón</td><td></td><td></td></tr>
<tr><td>1-2</td><td>2</td><td><p>Analista de Mercado (7000121, 7000122).</p><p>Tokio.</p></td><td>22<br>8.400,00</td><td>AE A2/C1 EX11</td></tr>
<tr><td></td><td></td><td>Chile</td><td></td><td></td></tr>
<tr><td>3</td><td>1</td><td><p>Consejero/Consejera Económico y Comercial (7000123).</p><p>Santiago.</p></td><td>30<br>24.000,00</td><td>AE A1</td></tr>
</table>

</div>
