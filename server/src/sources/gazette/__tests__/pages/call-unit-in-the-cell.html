<!-- Invented test data, in a layout that the gazette uses. -->
<div id="textoxslt">
<table><thead>
<tr><th>N.º orden</th><th>Centro directivo/Puesto de trabajo</th><th>N.º de puestos</th><th>Nivel</th><th>Compto. especifico</th><th>Tipo pto.</th><th>Ads. subgrupo</th><th>Descripción del puesto</th></tr>
</thead><tbody>
<tr><td>1</td><td><p>Rep. Perm. ante la Unión Europea.</p><p>Consejero/Consejera. (7000031).</p></td><td>1</td><td>28</td><td>20.000,00</td><td>S</td><td>A1</td><td>Seguimiento del reglamento 123456.</td></tr>
<tr><td>2</td><td>Embajada en Perú-Lima. Canciller (7000032).</td><td>1</td><td>24</td><td>9.000,00</td><td>S</td><td>A2</td><td></td></tr>
<tr><td>3</td><td>Agregado/Agregada en la Embajada de España en Rabat (7000033).</td><td>1</td><td>26</td><td>9.500,00</td><td>S</td><td>A1</td><td></td></tr>
<tr><td>4</td><td>Cónsul General en Lyon</td><td>1</td><td>30</td><td>30.000,00</td><td>S</td><td>A1</td><td></td></tr>
</tbody></table>
</div>
